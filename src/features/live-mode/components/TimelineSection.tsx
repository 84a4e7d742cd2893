import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRunSteps } from '@/hooks/useRunSteps';
import type { EventRecord } from '@/services/api/generated';
import { createTimeline } from '../utils/timeline';
import { CurrentStepCard } from './CurrentStepCard';
import { NextStepCard } from './NextStepCard';
import { RunningLateSheet } from './RunningLateSheet';

export function TimelineSection({ event, now }: { event: EventRecord; now: Date }) {
  const steps = useRunSteps(event.id);
  const runningLateSheet = useDisclosure();
  const timeline = createTimeline(event, steps, now);
  const { currentSlot, remainingSlots, leadingSteps } = timeline;
  const [nextSlot] = remainingSlots;

  if (!currentSlot && !nextSlot) {
    return (
      <Notice
        tone="info"
        icon="time-outline"
        title="No steps with a time"
        message="Give the running order's steps a time to see what's on now and what's next."
        action={{
          label: 'Open Running order',
          onPress: () => router.replace(`/events/${event.id}/running-order`),
        }}
      />
    );
  }

  return (
    <>
      <CurrentStepCard slot={currentSlot} leadingSteps={leadingSteps} />
      {nextSlot && <NextStepCard slot={nextSlot} now={now} />}
      <Button
        label="Running late"
        icon="hourglass-outline"
        variant="secondary"
        onPress={runningLateSheet.open}
      />
      {runningLateSheet.isOpen && (
        <RunningLateSheet timeline={timeline} onClose={runningLateSheet.close} />
      )}
    </>
  );
}
