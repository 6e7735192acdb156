/** What `FormData.append` takes to upload a file. React Native takes the object with a URI. */
export type FormFile = Blob | { uri: string; name: string; type: string };

function createFormData(body: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, string | Blob>)) {
    form.append(name, value);
  }
  return form;
}

/** The options of a generated SDK function whose body holds a `FormFile`. */
export const MULTIPART_OPTIONS = {
  // The generated serializer would send React Native's file object as JSON.
  bodySerializer: createFormData,
  // Without it, axios labels the body as URL-encoded on React Native.
  headers: { 'Content-Type': 'multipart/form-data' },
};
