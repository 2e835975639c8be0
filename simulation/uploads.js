/** Uploads `content`, text or bytes, as a browser would. Resolves to `{ id, fileUrl, name, size }`. */
export function upload(person, name, content) {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return person.post('/uploads', form);
}
