// Reads a POST's body, within its size limits, once the caller has been admitted.
import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@carpool/domain/contracts/user-contract';
import { invalidInput, tooLarge } from '@carpool/domain/refusals/common-refusals';
import express, { type Request, type Response } from 'express';
import multer from 'multer';

const MAX_JSON_KB = 256;
const MAX_PHOTO_MB = MAX_PHOTO_BYTES / 1024 / 1024;

interface Body {
  fields: Record<string, unknown>;
  files: Buffer[];
}

const parseJson = promisify(express.json({ limit: `${MAX_JSON_KB}kb`, type: () => true }));
const uploads = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 2, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 },
});

async function readJson(request: Request, response: Response): Promise<Body> {
  const notAnObject = { body: { en: 'Send a JSON object.', fr: 'Envoyez un objet JSON.' } };
  await parseJson(request, response).catch(({ status }: { status?: number }) => {
    throw status === 413
      ? tooLarge('body', { en: `${MAX_JSON_KB} KB`, fr: `${MAX_JSON_KB} Ko` })
      : invalidInput(notAnObject);
  });
  if (Array.isArray(request.body)) throw invalidInput(notAnObject);
  return { fields: request.body as Body['fields'], files: [] };
}

async function readMultipart(request: Request, response: Response, names: readonly string[]): Promise<Body> {
  const parse = promisify(uploads.fields(names.map((name) => ({ name, maxCount: 1 }))));
  await parse(request, response).catch(({ code, field = 'body' }: Partial<multer.MulterError>) => {
    if (code === 'LIMIT_FILE_SIZE') throw tooLarge(field, { en: `${MAX_PHOTO_MB} MB`, fr: `${MAX_PHOTO_MB} Mo` });
    const list = names.join(', ');
    throw invalidInput({
      body: { en: `Send a multipart form with: ${list}.`, fr: `Envoyez un formulaire multipart avec : ${list}.` },
    });
  });
  const received = request.files as Partial<Record<string, Express.Multer.File[]>> | undefined;
  const files = names.map((name) => {
    const file = received?.[name]?.[0];
    if (!file) throw invalidInput({ [name]: { en: 'Add this photo.', fr: 'Ajoutez cette photo.' } });
    return file.buffer;
  });
  return { fields: request.body as Body['fields'], files };
}

export function readBody(request: Request, response: Response, fileNames?: readonly string[]): Promise<Body> {
  return fileNames ? readMultipart(request, response, fileNames) : readJson(request, response);
}
