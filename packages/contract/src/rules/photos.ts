/** `n` is a write-once upload number, not a position. */
export function itemPhotoPath(itemId: string, n: number): string {
  return `items/${itemId}/${n}.jpg`;
}

export function chatPhotoPath(conversationId: string, messageId: string): string {
  return `chats/${conversationId}/${messageId}.jpg`;
}

/** Every stored picture has a small copy beside it. */
export function thumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '.thumb.jpg');
}

export function photoPathOfThumbnail(path: string): string {
  return path.replace(/\.thumb\.jpg$/, '.jpg');
}
