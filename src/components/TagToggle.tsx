import { SegmentedControl, type SegmentedControlProps } from "./ui/SegmentedControl";

const TAG_OPTIONS = [
  { value: "business", label: "Business", tone: "accent" },
  { value: "personal", label: "Personal", tone: "personal" },
] as const;

type Tag = (typeof TAG_OPTIONS)[number]["value"];

export function TagToggle(props: Omit<SegmentedControlProps<Tag>, "options">) {
  return <SegmentedControl options={TAG_OPTIONS} {...props} />;
}
