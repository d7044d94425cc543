/**
 * A local file as a Blob whose bytes stay on the native side. `fetch` would copy a whole video
 * through JavaScript's memory, and Firebase cannot upload a byte array on React Native.
 */
export function openBlob(uri: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error('The file to upload could not be read.'));
    request.responseType = 'blob';
    request.open('GET', uri);
    request.send();
  });
}
