import { UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';

/** Required on every route that takes a password, a code or a public form. */
export const RateLimited = () => UseGuards(ThrottlerGuard);
