import { createRequire } from 'node:module';
import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { resolvePackagePath } from '../config/package-path.js';

const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/kantumruy-pro/package.json'),
);

export function servePageAssets(application: NestExpressApplication): void {
  application.useStaticAssets(resolvePackagePath('pages', 'assets'), { prefix: '/assets' });
  application.useStaticAssets(FONT_DIRECTORY, { prefix: '/assets/font', maxAge: '30d' });
}
