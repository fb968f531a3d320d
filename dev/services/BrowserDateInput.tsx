/** @jsxImportSource react */
import type {DateInputProps} from '../../src/services/types';

/** An invisible date input laid over the app's own control. */
export function BrowserDateInput({value, onChange, accessibilityLabel, children}: DateInputProps) {
  return (
    <div style={{position: 'relative'}}>
      {children}
      <input
        type="date"
        aria-label={accessibilityLabel}
        value={value ?? ''}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => event.target.value && onChange(event.target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </div>
  );
}
