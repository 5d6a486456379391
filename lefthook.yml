pre-commit:
  piped: true
  jobs:
    - name: format
      run: npx prettier --write --ignore-unknown {staged_files}
      stage_fixed: true
    - name: lint
      glob: "*.{js,ts,tsx}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
