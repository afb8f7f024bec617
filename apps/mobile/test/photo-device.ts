/** Stand-ins for the camera, the library and the file system. Tests steer them through `photos`. */
import { picture } from './parents';

type Access = 'granted' | 'denied' | 'undetermined';

const picked = (uri: string) => ({ canceled: false, assets: [{ uri }] });
const shot = picked('cache/shot.jpg');

const newPhone = () => ({
  cameraAccess: 'granted' as Access,
  libraryAccess: 'undetermined' as Access,
  /** The system kills the app while the camera is open, and keeps the shot for its next start. */
  killsAppForCamera: false,
  inLibrary: 'cache/picked.heic',
  pending: null as typeof shot | null,
  launches: [] as object[],
  /** The options of each resize. */
  resizes: [] as object[],
  files: new Map<string, Uint8Array>(),
});

export const photos = { ...newPhone(), reset: () => void Object.assign(photos, newPhone()) };

const permission = (status: Access) => ({ status, granted: status === 'granted' });

export const picker = {
  PermissionStatus: { DENIED: 'denied' },
  requestCameraPermissionsAsync: async () => permission(photos.cameraAccess),
  getMediaLibraryPermissionsAsync: async () => permission(photos.libraryAccess),
  async launchImageLibraryAsync(options: object) {
    photos.launches.push(options);
    return picked(photos.inLibrary);
  },
  async launchCameraAsync(options: object) {
    photos.launches.push(options);
    if (!photos.killsAppForCamera) return shot;
    photos.pending = shot;
    return new Promise(() => undefined);
  },
  async getPendingResultAsync() {
    const { pending } = photos;
    photos.pending = null;
    return pending;
  },
};

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate(_uri: string, bounds: object) {
      const release = () => undefined;
      async function saveAsync(options: object) {
        photos.resizes.push({ ...bounds, ...options });
        photos.files.set('cache/resized.jpg', picture.bytes);
        return { uri: 'cache/resized.jpg' };
      }
      return { release, renderAsync: async () => ({ release, saveAsync }) };
    },
  },
};

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  private get contents() {
    return [...photos.files.keys()].filter((uri) => uri.startsWith(this.uri));
  }

  get exists() {
    return this.contents.length > 0;
  }

  create() {}

  delete() {
    this.contents.forEach((uri) => photos.files.delete(uri));
  }

  async write(bytes: Uint8Array) {
    photos.files.set(this.uri, bytes);
  }

  async bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return photos.files.get(this.uri);
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: { document: 'documents', cache: 'cache' },
};
