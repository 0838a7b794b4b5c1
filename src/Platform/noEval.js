import { z } from 'zod';

// Zod would compile its schemas with eval, which the browser's content security policy forbids and
// Hermes does slowly. This must run before the first schema is made.
z.config({ jitless: true });
