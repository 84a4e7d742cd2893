import type { EntityType, RecordOf } from '@/services/api/records';
import { selectEventChildren, selectRecord, selectRecords } from '@/store/record-selectors';
import type { EventChildType } from '@/store/record-tables';
import { useAppSelector } from './useWorkspace';

export function useRecord<Type extends EntityType>(
  entityType: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return useAppSelector((state) => selectRecord(state, entityType, id));
}

export function useRecords<Type extends EntityType>(entityType: Type): RecordOf<Type>[] {
  return useAppSelector((state) => selectRecords(state, entityType));
}

export function useEventChildren<Type extends EventChildType>(
  entityType: Type,
  eventId: string,
): RecordOf<Type>[] {
  return useAppSelector((state) => selectEventChildren(state, entityType, eventId));
}
