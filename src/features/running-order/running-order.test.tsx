import { fireEvent, screen } from '@testing-library/react-native';
import { sortRunSteps } from '@/domain/run-steps';
import { createTestEvent, createTestRunStep } from '@test/factories';
import {
  answerDialog,
  fillField,
  flushPendingWork,
  pickValue,
  pressButton,
  renderApp,
} from '@test/render-app';

const wedding = createTestEvent({ startTime: '18:00', endTime: '03:00' });
const dinner = createTestRunStep({
  eventId: wedding.id,
  position: 0,
  time: '20:00',
  label: 'Dinner',
});
const cake = createTestRunStep({ eventId: wedding.id, position: 1, time: '00:15', label: 'Cake' });

async function renderRunningOrder(runStep, otherEvents = []) {
  const { server } = await renderApp({
    path: `/events/${wedding.id}/running-order`,
    records: { event: [wedding, ...otherEvents], runStep },
  });
  const listSteps = () =>
    sortRunSteps(server.listRecords('runStep').filter((step) => step.eventId === wedding.id));
  return { listSteps, listLabels: () => listSteps().map((step) => step.label) };
}

describe('running order', () => {
  it('inserts a new step by its time', async () => {
    const { listLabels } = await renderRunningOrder([dinner, cake]);

    await pressButton('Add a step');
    await fillField('What happens', 'First dance');
    await pickValue('Time', '23:30');
    await pressButton('Save step');

    expect(listLabels()).toEqual(['Dinner', 'First dance', 'Cake']);
  });

  it('deletes a step after confirmation', async () => {
    const { listLabels } = await renderRunningOrder([dinner, cake]);

    await pressButton('Dinner');
    await pressButton('Delete step');
    await answerDialog('Delete');

    expect(listLabels()).toEqual(['Cake']);
  });

  it("moves a step through the screen reader's Move up action", async () => {
    const { listLabels } = await renderRunningOrder([dinner, cake]);

    fireEvent(screen.getByLabelText('Reorder Cake'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });
    await flushPendingWork();

    expect(listLabels()).toEqual(['Cake', 'Dinner']);
  });

  it('offers to sort steps whose times are out of order', async () => {
    const { listLabels } = await renderRunningOrder([{ ...dinner, position: 2 }, cake]);

    await pressButton('Sort by time');

    expect(listLabels()).toEqual(['Dinner', 'Cake']);
  });

  it("copies another event's steps, shifted and without their notes", async () => {
    const gala = createTestEvent({ title: 'Charity gala', startTime: '20:00' });
    const auction = createTestRunStep({ eventId: gala.id, time: '00:30', note: 'Two mics' });
    const { listSteps } = await renderRunningOrder([auction], [gala]);

    await pressButton('Use a template');
    await pressButton(/Charity gala/);

    expect(listSteps()).toMatchObject([{ time: '22:30', note: '' }]);
  });

  it('replaces the existing steps with a template when asked', async () => {
    const { listSteps } = await renderRunningOrder([dinner, cake]);

    await pressButton('Use a template');
    await pressButton(/Birthday/);
    await answerDialog('Replace them');

    expect(listSteps()[0]).toMatchObject({ time: '18:00', label: 'Guests arrive' });
  });
});
