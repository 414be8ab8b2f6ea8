import { useEffect, useState } from 'react';
import { FAULTS } from '../faultFlags';
import { SCENARIOS } from '../scenarios/namedScenarios';
import { consumeScenarioName } from './consumeScenarioName';

const FRAME_NAME = 'phone';

function ParameterLinks({ title, name, values }: { title: string; name: string; values: string[] }) {
  return (
    <nav style={{ display: 'grid', gap: 6, alignContent: 'start' }}>
      <strong>{title}</strong>
      {values.map((value) => (
        <a key={value} href={`?${name}=${value}`} target={FRAME_NAME} style={{ color: '#0B7A66' }}>
          {value}
        </a>
      ))}
    </nav>
  );
}

/** Shows the app in a phone-sized frame, beside links to its scenarios and faults. */
export function DesktopFrame() {
  const [frameUrl] = useState(location.href);
  // The frame applies the scenario, so this page must not pass it on again after a reload.
  useEffect(() => void consumeScenarioName(), []);

  return (
    <div
      style={{
        display: 'flex',
        flex: 1,
        gap: 40,
        alignItems: 'center',
        justifyContent: 'center',
        background: '#DDE4E2',
        font: '14px system-ui',
      }}
    >
      <ParameterLinks title="Replace the data with" name="scenario" values={Object.keys(SCENARIOS)} />
      <iframe
        title="Smidgen"
        name={FRAME_NAME}
        src={frameUrl}
        style={{ width: 390, height: 'min(844px, 96vh)', flexShrink: 0, border: 0, borderRadius: 32 }}
      />
      <ParameterLinks title="Restart with a fault" name="fault" values={Object.keys(FAULTS)} />
    </div>
  );
}
