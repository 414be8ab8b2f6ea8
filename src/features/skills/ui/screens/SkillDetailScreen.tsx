export function SkillDetailScreen() {
  return null;
}
