import {
  createRendererHarness,
  type RendererEnvironment,
  type RendererHarness,
} from '../rendererHarness';
import { describeFileContract } from './fileContract';
import { describeKeyAccuracy } from './keyAccuracy';
import { describeStreamContract } from './streamContract';
import { describeTempoAccuracy } from './tempoAccuracy';

/** What every StretchRenderer must do. `createEnvironment` runs before each test. */
export function describeStretchRenderer(
  createEnvironment: () => RendererEnvironment,
) {
  let harness: RendererHarness;
  const getHarness = () => harness;
  beforeEach(() => {
    harness = createRendererHarness(createEnvironment());
  });

  describeFileContract(getHarness);
  describeStreamContract(getHarness);
  describeTempoAccuracy(getHarness);
  describeKeyAccuracy(getHarness);
}
