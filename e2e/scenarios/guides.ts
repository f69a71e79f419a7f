import { pressButton } from '../support/app';
import { tapSlider } from '../support/editor';

function createGuideScenario(name, title, fraction) {
  return {
    name,
    async setUp(page) {
      await pressButton(page, 'Guides');
      await pressButton(page, `${title} guide`);
      await pressButton(page, 'Pause animation');
      await tapSlider(page, 'Animation position', fraction);
    },
  };
}

export const scenarios = [
  {
    name: 'guides',
    async setUp(page) {
      await pressButton(page, 'Guides');
      for (const title of ['Tempo', 'Key']) {
        await pressButton(page, `${title} guide`);
        await pressButton(page, 'Back to Guides');
      }
    },
  },
  createGuideScenario('guide-tempo', 'Tempo', 0.35),
  createGuideScenario('guide-key', 'Key', 0.65),
  createGuideScenario('guide-loop', 'Loop', 0.75),
  createGuideScenario('guide-speed-map', 'Speed Map', 0.8),
  createGuideScenario('guide-export-form', 'Export', 0.27),
  createGuideScenario('guide-export-progress', 'Export', 0.6),
  createGuideScenario('guide-export-result', 'Export', 0.89),
];
