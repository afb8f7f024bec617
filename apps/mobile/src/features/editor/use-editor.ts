import { limits, Refusal, type FieldErrors, type Item } from '@hand-me-down/contract';
import { useEffect, useRef, useState } from 'react';
import { failureMessage } from '@/core';
import {
  changeDraft,
  discardDraft,
  latestDraft,
  sameListing,
  useDrafts,
  type Draft,
  type DraftPhoto,
} from '@/features/drafts';
import { rememberItem } from '@/features/items';
import { pickPhotos } from '@/features/photos';
import type { PhotoSource } from '@/platform/photo-picker';
import { addPhotos } from './add-photos';
import { saveListing } from './save-listing';
import { uploadPhoto } from './upload-photo';

export type Upload = 'uploading' | 'failed';

export interface Editor {
  draft: Draft;
  changed: boolean;
  errors: FieldErrors;
  /** A failure that belongs to no one field. */
  failure: string | null;
  /** By photo id. */
  uploads: Partial<Record<string, Upload>>;
  picking: boolean;
  saving: boolean;
  change: (change: Partial<Draft>) => void;
  pick: (source: PhotoSource) => void;
  retry: (photo: DraftPhoto) => void;
  save: () => void;
}

interface Options {
  /** The listing before any change: blank, or as published. It must not change between renders. */
  start: Draft;
  onSaved: (item: Item) => void;
  onInvalid: () => void;
}

const formFields = ['photo_paths', 'title', 'description'];

export function useEditor({ start, onSaved, onInvalid }: Options): Editor {
  const stored = useDrafts(({ drafts }) => drafts.find(({ id }) => id === start.id));
  // Keeps the form filled while the screen slides away.
  const [saved, setSaved] = useState<Draft>();
  const draft = saved ?? stored ?? start;
  const [errors, setErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [uploads, setUploads] = useState<Editor['uploads']>({});
  const [picking, setPicking] = useState(false);
  const [saving, setSaving] = useState(false);
  // State lags a render behind, which would let a double tap through.
  const busy = useRef(false);
  const open = useRef(false);

  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
      if (sameListing(latestDraft(start), start)) discardDraft(start.id);
    };
  }, [start]);

  function change(fields: Partial<Draft>): void {
    if (busy.current) return;
    changeDraft(start, () => fields);
    setFailure(null);
    const untouched = Object.entries(errors).filter(([name]) => !(name in fields));
    setErrors(Object.fromEntries(untouched));
  }

  async function pick(source: PhotoSource): Promise<void> {
    setPicking(true);
    await addPhotos(start, () => pickPhotos(source, limits.photosPerItem - draft.photos.length));
    setPicking(false);
  }

  async function upload(photo: DraftPhoto): Promise<void> {
    const show = (state?: Upload): void => setUploads((all) => ({ ...all, [photo.id]: state }));
    show('uploading');
    try {
      await uploadPhoto(start, photo);
      show();
    } catch (thrown) {
      show('failed');
      throw thrown;
    }
  }

  function explain(thrown: unknown): void {
    const fields = (thrown instanceof Refusal && thrown.fields) || {};
    setErrors(fields);
    if (formFields.some((name) => name in fields)) onInvalid();
    else setFailure(failureMessage(thrown));
  }

  async function save(): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setSaving(true);
    setFailure(null);
    try {
      const item = await saveListing(start, upload);
      setSaved(latestDraft(start));
      discardDraft(start.id);
      rememberItem(item);
      if (open.current) onSaved(item);
    } catch (thrown) {
      explain(thrown);
      busy.current = false;
      setSaving(false);
    }
  }

  return {
    draft,
    changed: !sameListing(draft, start),
    errors: draft.photos.length > 0 ? { ...errors, photo_paths: undefined } : errors,
    failure,
    uploads,
    picking,
    saving,
    change,
    pick: (source) => void pick(source),
    retry(photo) {
      setFailure(null);
      upload(photo).catch(explain);
    },
    save: () => void save(),
  };
}
