import { applyDecorators, Controller } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';

/** Declares a controller of HTML pages: public, and absent from the OpenAPI file. */
export const PageController = (path: string) =>
  applyDecorators(Controller(path), Access('public'), ApiExcludeController());
