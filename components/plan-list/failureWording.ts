/** What to tell the user when a file could not be read or stored. */
import { PlanFileError } from '@/core/formats/PlanFileError';

const STORAGE_FAULT = "The device's storage is full or not available. Free some space and try again.";

/** Any error but a PlanFileError is storage's own, and gets `title`. */
export const failureWording = (error: unknown, title: string): { title: string; message: string } =>
  error instanceof PlanFileError ? { title: error.title, message: error.message } : { title, message: STORAGE_FAULT };
