import { defineConfig } from '@playwright/test';
import { createConfig } from '../support/config';

export default defineConfig(createConfig({ hasDemoData: true }), {
  testMatch: '*.capture.ts',
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
