import { updateDeviceSettings } from '../deviceSettings';
import { renderPicture } from '../scenes';
import { SelectField } from './SelectField';
import { useDeviceSettings } from './useDeviceSettings';

const SCENE_LABELS: Record<string, string> = {
  automatic: 'What the screen asks for',
  person: 'A person',
  landscape: 'A person with feet cut off',
  meal: 'A pizza',
  blank: 'Nothing',
};

async function selectFile(file: File | undefined) {
  if (!file) return;
  const url = URL.createObjectURL(file);
  try {
    updateDeviceSettings({ cameraScene: (await renderPicture(url)).uri });
  } catch {
    alert(`${file.name} is not an image that this browser can read.`);
  } finally {
    URL.revokeObjectURL(url);
  }
}

export function CameraSection() {
  const { cameraScene } = useDeviceSettings();
  const options =
    cameraScene in SCENE_LABELS
      ? SCENE_LABELS
      : { ...SCENE_LABELS, [cameraScene]: 'The chosen file' };

  return (
    <section>
      <h2>Camera and library</h2>
      <SelectField
        label="In view"
        options={options}
        value={cameraScene}
        onChange={(scene) => updateDeviceSettings({ cameraScene: scene })}
      />
      <label className="row field">
        <span>Use a file</span>
        <input
          type="file"
          accept="image/*"
          onChange={(event) => void selectFile(event.target.files?.[0])}
        />
      </label>
    </section>
  );
}
