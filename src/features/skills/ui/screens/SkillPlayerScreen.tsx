export function SkillPlayerScreen() {
  return null;
}
