import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { SearchSelectField } from '@/components/form/SearchSelectField';
import { selectOrganisation } from '@/domain/organisation-selectors';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import { FormLayout } from '@/layouts/FormLayout';
import { updateOrganisation, type OrganisationDetails } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';
import { OrganisationFields } from '../components/OrganisationFields';
import { OwnerGate } from '../components/OwnerGate';
import { TIME_ZONE_OPTIONS } from '../constants/options';
import { organisationFormSchema } from '../utils/organisation-forms';

function OrganisationForm({ name, currency, timeZone }: OrganisationDetails) {
  const workspace = useWorkspace();
  const form = useForm({
    resolver: zodResolver(organisationFormSchema),
    defaultValues: { name, currency, timeZone },
  });

  async function saveOrganisation(body: OrganisationDetails) {
    await updateOrganisation({ client: workspace.client, body });
    await workspace.sync();
    navigateBack();
  }

  return (
    <FormLayout
      title="Organisation"
      form={form}
      submitLabel="Save changes"
      onSubmit={saveOrganisation}
    >
      <OrganisationFields
        control={form.control}
        currencyHint="Changing it doesn't convert the amounts that you've entered."
      />
      <SearchSelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Where your events take place."
        icon="globe-outline"
        options={TIME_ZONE_OPTIONS}
      />
    </FormLayout>
  );
}

export function OrganisationEditorScreen() {
  const organisation = useAppSelector(selectOrganisation);
  return (
    <OwnerGate title="Organisation">
      {organisation && <OrganisationForm {...organisation} />}
    </OwnerGate>
  );
}
