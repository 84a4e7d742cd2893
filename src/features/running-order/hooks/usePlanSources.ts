import { useMemo } from 'react';
import { selectEventsInDateOrder } from '@/domain/event-selectors';
import { sortRunSteps } from '@/domain/run-steps';
import { useAppSelector } from '@/hooks/useWorkspace';
import { findEventChildren, selectTable } from '@/store/record-selectors';
import { createSearchText, filterByQuery } from '@/utils/search';
import { RUNNING_ORDER_TEMPLATES, type RunningOrderTemplate } from '../constants/templates';
import { createPlanFromEvent, type StepPlan } from '../utils/step-plans';

/** A template, which has an `icon`, or an event, which has a `date`. */
export type PlanSource = {
  key: string;
  name: string;
  searchText: string;
  getPlan: () => StepPlan;
} & (Pick<RunningOrderTemplate, 'icon'> | { date: string });

const TEMPLATE_SOURCES: PlanSource[] = RUNNING_ORDER_TEMPLATES.map(({ name, icon, ...plan }) => ({
  key: name,
  name,
  searchText: createSearchText([name]),
  getPlan: () => plan,
  icon,
}));

/** The templates, then the events other than `eventId` that have steps, latest first. */
export function usePlanSources(eventId: string, query: string): PlanSource[] {
  const events = useAppSelector(selectEventsInDateOrder);
  const stepTable = useAppSelector((state) => selectTable(state, 'runStep'));

  const sources = useMemo(() => {
    const eventSources = events.flatMap((event): PlanSource[] => {
      const steps = findEventChildren(stepTable, event.id);
      if (event.id === eventId || steps.length === 0) return [];
      const getPlan = () => createPlanFromEvent(event, sortRunSteps(steps));
      const searchText = createSearchText([event.title]);
      return [{ key: event.id, name: event.title, searchText, getPlan, date: event.date }];
    });
    return [...TEMPLATE_SOURCES, ...eventSources.reverse()];
  }, [events, stepTable, eventId]);

  return filterByQuery(sources, query, (source) => source.searchText);
}
