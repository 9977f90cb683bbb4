import { defineConfig } from '@playwright/test';
import { createConfig } from './e2e/support/config';

export default defineConfig(createConfig({ hasDemoData: false }), { testDir: 'e2e' });
