import { Chip } from '@/components/ui/Chip';
import { selectIsTeam } from '@/domain/staffing';
import { useAppSelector } from '@/hooks/useWorkspace';

interface MineToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Filters to the events that the user works. Hidden in a one-person organisation. */
export function MineToggle({ isOn, onChange }: MineToggleProps) {
  const isTeam = useAppSelector(selectIsTeam);
  if (!isTeam) return null;
  return (
    <Chip
      role="checkbox"
      label="Mine"
      icon="person-outline"
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}
