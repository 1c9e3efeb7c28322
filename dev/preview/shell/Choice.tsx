interface ChoiceProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control. `options` maps each caption to its value. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div role="group" aria-label={label} className="choice">
      <span>{label}</span>
      {Object.entries(options).map(([caption, optionValue]) => (
        <button
          key={caption}
          type="button"
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}>
          {caption}
        </button>
      ))}
    </div>
  );
}
