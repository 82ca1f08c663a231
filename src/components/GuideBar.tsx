export function GuideBar(_props: { techniqueId: string }) {
  return null;
}
