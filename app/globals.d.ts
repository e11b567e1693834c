// The DOM types, which the generated API client needs, hide React Native's form of a file part.
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
