import { createRecordReader } from '@/src/libs/storage/record-reader';
import { enterBpm, selectBpmSource } from './tempo.actions';
import { tempoPersistence, useTempoStore } from './useTempoStore';

it('restores the saved tempo and source', () => {
  enterBpm(97, 0);
  selectBpmSource('switcher');
  const fields = tempoPersistence.serializeFields();
  useTempoStore.setState(useTempoStore.getInitialState());

  tempoPersistence.restoreFields(createRecordReader(fields));

  expect(useTempoStore.getState()).toMatchObject({
    beatClock: { bpm: 97 },
    bpmSource: 'switcher',
  });
});
