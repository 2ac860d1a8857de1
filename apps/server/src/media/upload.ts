import { writeFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '@farm/domain/api';
import { id } from '@farm/domain/input/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isDiskError } from '../disk';
import { ApiError, parseInput, tooLarge } from '../http/errors';

const fieldsSchema = z.object({ key: id.optional() });
const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 100 };

/** Writes the form's file into `spool` as it arrives, so that uploads take no memory while they wait their turn. */
export async function readUpload(request: FastifyRequest, spool: string): Promise<{ key?: string }> {
  const fields: Record<string, unknown> = {};
  let hasFile = false;
  try {
    for await (const part of request.parts({ limits })) {
      hasFile ||= part.type === 'file';
      if (part.type === 'file') await writeFile(spool, part.file);
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    if (isDiskError(error)) throw error;
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? tooLarge(MAX_PHOTO_BYTES) : new ApiError(400, 'invalid', 'refusals.badForm');
  }
  if (!hasFile) throw new ApiError(400, 'invalid', 'refusals.photoMissing');
  return parseInput(fieldsSchema, fields);
}
