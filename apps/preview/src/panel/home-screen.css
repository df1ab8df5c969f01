.home-screen {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 18px 22px;
  margin-inline: -16px;
  padding: 18px 0;
  background: linear-gradient(160deg, #9cc4da, #d9c7dd 60%, #f1dfb8);
}

.home-screen.dark {
  background: linear-gradient(160deg, #1d3d55, #33284a 60%, #05090d);
}

button.widget {
  display: flex;
  flex-direction: column;
  gap: 0;
  flex: none;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 22px;
  text-align: start;
  white-space: normal;
}

@media (max-width: 379px) {
  .home-screen {
    zoom: 0.8;
    margin-inline: -20px;
  }
}
