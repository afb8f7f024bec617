import { allowOnlyPhotoDecoders } from './features/photos';
import { startServer } from './server';
import { loadSettings } from './settings';
import { exitWith } from './startup-error';

try {
  allowOnlyPhotoDecoders();
  const server = await startServer(loadSettings());
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0), exitWith);
    });
  }
  console.log(`Hand-Me-Down is running at ${server.url}`);
} catch (failure) {
  exitWith(failure);
}
