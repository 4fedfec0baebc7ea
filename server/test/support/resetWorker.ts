import { vi } from 'vitest';

// Test files share a worker process, so that packages load once. Each file evaluates the project's own modules again,
// which gives it its own test server and caches.
vi.resetModules();
vi.useRealTimers();
