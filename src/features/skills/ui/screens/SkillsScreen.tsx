export function SkillsScreen() {
  return null;
}
