export default function LiveLessonProvider({ children }) {
  return children;
}
