import TextField from './TextField.jsx';

export default function EmailField(props) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
