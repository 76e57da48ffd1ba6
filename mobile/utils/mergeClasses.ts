export {twMerge as mergeClasses} from 'tailwind-merge';
