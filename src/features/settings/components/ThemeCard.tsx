import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useThemePreference } from '@/hooks/useThemePreference';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeCard() {
  const { preference, savePreference } = useThemePreference();
  return (
    <Card className="px-4 pb-4">
      <ListRow
        title="Theme"
        subtitle="Automatic follows your phone."
        leading={<IconTile icon="moon-outline" tone="neutral" />}
      />
      <SegmentedControl
        options={THEME_OPTIONS}
        selectedValue={preference}
        onSelect={(value) => void savePreference(value).catch(showErrorToast)}
      />
    </Card>
  );
}
