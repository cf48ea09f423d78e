<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#34D17B"
        android:fillType="evenOdd"
        android:pathData="M32 54a22 22 0 1 1 22 22H35a3 3 0 0 1-3-3ZM43.32 48.07L47.43 58.35L51.35 51.73A2.5 2.5 0 0 1 55.65 51.73L59.57 58.35L61.88 52.57A2.5 2.5 0 0 1 66.52 54.43L62.32 64.93A2.5 2.5 0 0 1 57.85 65.27L53.5 57.91L49.15 65.27A2.5 2.5 0 0 1 44.68 64.93L38.68 49.93A2.5 2.5 0 0 1 43.32 48.07ZM64 46.5a3 3 0 1 0 6 0a3 3 0 1 0-6 0Z" />
</vector>
