import { config } from 'zod';

// The server's Content-Security-Policy forbids eval, which zod otherwise uses to compile schemas.
config({ jitless: true });
