import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { aCrop, anEntry, aPlot } from '../../../../../packages/domain/test/builders';
import { openApp, press } from '../../../test/openApp';

const as = (resource, records) => records.map((record) => ({ resource, record }));

test('a deleted job and an undone import are one card each, and come back whole', async () => {
  const [jobId, importId] = [randomUUID(), randomUUID()];
  const beds = Array.from({ length: 30 }, () => aPlot());
  const job = beds.map(({ id }) => anEntry({ plotId: id, jobId }));
  const field = aPlot({ importId });
  const crops = [aCrop({ plotId: field.id, importId })];
  const rows = Array.from({ length: 40 }, () => anEntry({ plotId: field.id, importId }));
  const logbook = await openApp({
    records: { plots: [...beds, field], crops, interventions: [...job, ...rows] },
  });
  await act(async () => {
    await logbook.setDeleted(as('interventions', job), true);
    await logbook.setDeleted(
      [...as('plots', [field]), ...as('crops', crops), ...as('interventions', rows)],
      true,
    );
  });
  await press('More', 'tab');
  await press('Recently deleted');
  expect(await screen.findAllByTestId('deleted')).toHaveLength(2);

  for (const [detail, entries] of [
    [/^Watering · 30 plots/, 30],
    ['1 plot · 1 crop · 40 entries', 70],
  ]) {
    const card = screen.getAllByTestId('deleted').find((card) => within(card).queryByText(detail));
    await act(async () => fireEvent.press(within(card).getByRole('button', { name: 'Restore' })));
    await waitFor(() => expect(logbook.view().interventions).toHaveLength(entries));
  }
  await waitFor(() => expect(screen.queryAllByTestId('deleted').length).toBe(0));
});
