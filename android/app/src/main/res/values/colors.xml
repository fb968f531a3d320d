<resources>
  <color name="page">#F8FAFC</color>
  <color name="primary">#2563EB</color>
</resources>
