<!-- A projector lens, its beam, and the mapped quadrilateral with its four handles. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillAlpha="0.42"
        android:fillColor="#42A59F"
        android:pathData="M32,73L45,41L50,61z" />
    <path
        android:fillAlpha="0.24"
        android:fillColor="#42A59F"
        android:pathData="M32,73L50,61L79,64z" />
    <path
        android:fillColor="#42A59F"
        android:pathData="M45,41L76,33L79,64L50,61z" />
    <path
        android:fillColor="#A3F7B5"
        android:pathData="M42.7,41a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0zM73.7,33a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0zM76.7,64a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0zM47.7,61a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M28.4,73a3.6,3.6 0 1,0 7.2,0a3.6,3.6 0 1,0 -7.2,0z" />
</vector>
