import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  IMAGE_CONTENT_TYPE,
  type ImageService,
  type PickedImage,
} from '../device/images';
import type { ApiClient } from './client';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadRequest {
  uri: string;
  purpose: Schemas['UploadPurpose'];
  onProgress?: (progress: number) => void;
}

/** Uploads a picked image and resolves to its path, which a later request refers to. */
export async function uploadImage(
  api: ApiClient,
  images: ImageService,
  { uri, purpose, onProgress }: UploadRequest,
): Promise<string> {
  const upload = await api.post('/uploads', {
    query: { purpose },
    body: await images.readImage(uri),
    headers: { 'Content-Type': IMAGE_CONTENT_TYPE },
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress: onProgress,
  });
  return upload.path;
}

interface ImageUploader {
  /** Resolves to the uploaded image's path. */
  upload: (image: Pick<PickedImage, 'uri'>) => Promise<string>;
  /** The sent fraction, from 0 to 1. */
  progress: number;
  isUploading: boolean;
  error: Error | null;
}

export function useUploadImage(
  purpose: Schemas['UploadPurpose'],
): ImageUploader {
  const api = useApi();
  const { images } = useServices();
  const [progress, setProgress] = useState(0);
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: ({ uri }: Pick<PickedImage, 'uri'>) => {
      setProgress(0);
      return uploadImage(api, images, {
        uri,
        purpose,
        onProgress: setProgress,
      });
    },
  });
  return { upload: mutateAsync, progress, isUploading: isPending, error };
}
