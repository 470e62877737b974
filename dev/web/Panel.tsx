import { useEffect, useState } from 'react';
import { GATEWAYS, LABELS, LOGINS, PASSWORD } from '../demo/cast';
import type { MachineMode } from '../machines';
import { showLabel } from './standIns/camera';
import { useSwitches } from './standIns/switches';

/** The controls beside the phone frame. They are no part of the app. */
export function Panel() {
  const { network, camera } = useSwitches();
  return (
    <>
      <section>
        <h2>
          Logins (password <code>{PASSWORD}</code>)
        </h2>
        {LOGINS.map(({ role, email }) => (
          <p key={email}>
            {role} <code>{email}</code>
          </p>
        ))}
      </section>
      <section>
        <h2>Labels to hold before the open scanner</h2>
        {LABELS.map(({ title, text }) => (
          <button key={title} title={text} onClick={() => showLabel(text)}>
            {title}
          </button>
        ))}
        <form action={form => void showLabel(String(form.get('text')))}>
          <input name="text" aria-label="Any other text" placeholder="Any other text" />{' '}
          <button>Show</button>
        </form>
      </section>
      <section>
        <h2>The phone</h2>
        <Switch
          name="Network"
          value={network}
          options={['working', 'none', 'hanging']}
          onChange={value => useSwitches.setState({ network: value })}
        />
        <Switch
          name="Camera"
          value={camera}
          options={['working', 'denied', 'absent']}
          onChange={value => useSwitches.setState({ camera: value })}
        />
      </section>
      <Machines />
    </>
  );
}

function Machines() {
  const [modes, setModes] = useState<Record<string, MachineMode>>({});

  // Not through fetch, which the phone's network switch cuts.
  function ask(method: string, path = '') {
    const request = new XMLHttpRequest();
    request.onload = () =>
      request.responseText.startsWith('{') && setModes(JSON.parse(request.responseText));
    request.open(method, `/machines${path}`);
    request.send();
  }
  useEffect(() => ask('GET'), []);

  return (
    <section>
      <h2>The machines</h2>
      {GATEWAYS.flatMap(gateway => gateway.machineCodes).map(code => (
        <Switch
          key={code}
          name={code}
          value={modes[code] ?? 'working'}
          options={['working', 'silent', 'offline']}
          onChange={mode => ask('PUT', `/${code}/${mode}`)}
        />
      ))}
    </section>
  );
}

interface SwitchProps<Value> {
  name: string;
  value: Value;
  options: Value[];
  onChange(value: Value): void;
}

function Switch<Value extends string>({ name, value, options, onChange }: SwitchProps<Value>) {
  return (
    <label>
      {name}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
