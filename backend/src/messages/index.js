export default { callables: {}, jobs: {}, functions: {} };
