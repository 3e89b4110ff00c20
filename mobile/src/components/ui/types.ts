export interface Action {
  label: string;
  onPress: () => void;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
