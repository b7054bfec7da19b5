import type { PanelControl } from './fakes/fake-group.type';

function ControlRow({ control }: { control: PanelControl }) {
  switch (control.kind) {
    case 'button':
      return <button onClick={control.onPress}>{control.label}</button>;
    case 'choice':
      return (
        <label>
          {control.label}
          <select
            defaultValue={control.initialValue}
            onChange={event => control.onChange(event.target.value)}
          >
            {control.options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      );
    case 'range':
      return (
        <label>
          {control.label}
          <input
            type="range"
            min={control.min}
            max={control.max}
            defaultValue={control.initialValue}
            onChange={event => control.onChange(event.target.valueAsNumber)}
          />
        </label>
      );
  }
}

export function ControlPanel({
  sections,
}: {
  sections: Record<string, PanelControl[]>;
}) {
  return Object.entries(sections).map(([title, controls]) => (
    <section key={title}>
      <h2>{title}</h2>
      {controls.map(control => (
        <ControlRow key={control.label} control={control} />
      ))}
    </section>
  ));
}
