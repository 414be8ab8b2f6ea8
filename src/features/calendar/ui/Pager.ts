export interface PagerProps {
  children: React.ReactNode;
}
