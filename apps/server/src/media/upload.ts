import { MAX_PHOTO_BYTES } from '@farm/domain/api';
import { id } from '@farm/domain/input/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, parseInput, tooLarge } from '../http/errors';

const fieldsSchema = z.object({ key: id.optional() });
const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 100 };

export async function readUpload(request: FastifyRequest): Promise<{ key?: string; file: Buffer }> {
  const fields: Record<string, unknown> = {};
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') file = await part.toBuffer();
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? tooLarge(MAX_PHOTO_BYTES) : new ApiError(400, 'invalid', 'refusals.badForm');
  }
  if (!file) throw new ApiError(400, 'invalid', 'refusals.photoMissing');
  return { ...parseInput(fieldsSchema, fields), file };
}
