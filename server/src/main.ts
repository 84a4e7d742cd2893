import { environmentSchema, parseEnvironment } from './config/environment.js';
import { createApplication } from './create-application.js';
import { createSmtpMailer } from './mail/smtp-mailer.js';
import { BundledPlaceSearch } from './places/bundled-place-search.js';

const environment = parseEnvironment(environmentSchema);

const application = await createApplication({
  config: {
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.PUBLIC_URL,
    storageDirectory: environment.STORAGE_DIRECTORY,
    trustedProxyCount: environment.TRUST_PROXY,
    logLevel: 'info',
  },
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  placeSearch: new BundledPlaceSearch(),
});
application.enableShutdownHooks();
await application.listen(environment.PORT);
