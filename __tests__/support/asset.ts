/** Stands for a bundled file that Jest's own asset transform doesn't know. */
export default 1;
