import { updateDeviceSettings } from '../deviceSettings';
import { renderPicture } from '../scenes';
import { useDeviceSettings } from './useDeviceSettings';

const SCENE_LABELS = {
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

  return (
    <section>
      <h2>Camera and library</h2>
      <label className="row field">
        <span>In view</span>
        <select
          value={cameraScene}
          onChange={(event) => updateDeviceSettings({ cameraScene: event.target.value })}
        >
          {Object.entries(SCENE_LABELS).map(([scene, label]) => (
            <option key={scene} value={scene}>
              {label}
            </option>
          ))}
          {!(cameraScene in SCENE_LABELS) && <option value={cameraScene}>The chosen file</option>}
        </select>
      </label>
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
