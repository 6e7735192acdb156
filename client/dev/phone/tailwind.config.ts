// The Tailwind CLI reads its config from the working directory.
export { default } from '../../tailwind.config';
