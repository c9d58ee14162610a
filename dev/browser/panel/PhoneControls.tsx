import {useSignal} from '../../../src/shared/services';
import {
  changePhoneSettings,
  phoneSettings,
  POSITIONS,
  type PhoneSettings,
} from '../phoneSettings';

const PERMISSIONS = {
  'Not asked yet': 'askable',
  Allowed: 'granted',
  Denied: 'denied',
} as const;

export const PhoneControls = () => (
  <section>
    <h2>Phone</h2>
    <Setting
      label="Network"
      name="offline"
      options={{Online: false, Offline: true}}
    />
    <Setting label="Location" name="location" options={PERMISSIONS} />
    <Setting label="Position" name="position" options={POSITIONS} />
    <Setting label="Notifications" name="notifications" options={PERMISSIONS} />
    <Setting
      label="Exact alarms"
      name="exactAlarms"
      options={{Allowed: true, Denied: false}}
    />
    <Setting
      label="Language"
      name="languageTag"
      options={{"The browser's": null, 繁體中文: 'zh-TW', English: 'en'}}
    />
    <Setting
      label="Appearance"
      name="dark"
      options={{"The browser's": null, Light: false, Dark: true}}
    />
    <Setting
      label="Text size"
      name="fontScale"
      options={{'100%': 1, '130%': 1.3, '200%': 2}}
    />
  </section>
);

interface SettingProps<Name extends keyof PhoneSettings> {
  label: string;
  name: Name;
  options: Record<string, PhoneSettings[Name]>;
}

function Setting<Name extends keyof PhoneSettings>({
  label,
  name,
  options,
}: SettingProps<Name>) {
  const current = useSignal(phoneSettings)[name];
  const change = (json: string) => {
    changePhoneSettings({[name]: JSON.parse(json)});
    // On a phone, the person would now be coming back from the settings.
    document.dispatchEvent(new Event('visibilitychange'));
  };
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(current)}
        onChange={event => change(event.target.value)}>
        {Object.entries(options).map(([text, value]) => (
          <option key={text} value={JSON.stringify(value)}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
